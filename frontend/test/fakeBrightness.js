/** A screen whose current brightness is `level`. */
export function createFakeBrightness(systemLevel = 0.8) {
  const brightness = {
    level: systemLevel,
    getLevel: async () => brightness.level,
    async setLevel(level) {
      brightness.level = level;
    },
    restoreLevel: () => brightness.setLevel(systemLevel),
  };
  return brightness;
}
