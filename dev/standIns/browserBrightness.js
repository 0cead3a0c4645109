// A page cannot reach the backlight, so a CSS filter dims it. The filter's range keeps the text readable.
const MIN_FILTER_AMOUNT = 0.75;

function setFilter(filter) {
  document.documentElement.style.filter = filter;
}

export const browserBrightness = {
  getLevel: async () => 1,
  setLevel: async (level) => setFilter(`brightness(${MIN_FILTER_AMOUNT + (1 - MIN_FILTER_AMOUNT) * level})`),
  restoreLevel: async () => setFilter(''),
};
