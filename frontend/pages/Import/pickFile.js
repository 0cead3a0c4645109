const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Opens the picker. Resolves with `{ file }`, with `{ error }` for FieldError, or with neither when the member cancels. */
export async function pickFile(files, maxMegabytes) {
  try {
    const file = await files.pickFile({ maxBytes: maxMegabytes * BYTES_PER_MEGABYTE });
    if (file && !file.bytes) return { error: { key: 'files.tooLarge', name: file.name, maxMegabytes } };
    return { file };
  } catch {
    return { error: { key: 'files.readFailed' } };
  }
}
