import { getButton } from './fixtures';

/** Leaves the top page by its header button. */
export function goBack(page) {
  return getButton(page, /^(Back|Close)$/)
    .last()
    .click();
}
