import { chooseOption, getButton } from './fixtures';

/** Answers every physical question in the strained direction and submits. */
export async function submitStopCheckIn(page) {
  await getButton(page, 'Check in').click();
  await chooseOption(page, 'Eaten since waking?', 'No');
  await chooseOption(page, 'Able to move around as usual?', 'No');
  await getButton(page, 'Finish here').click();
}

export async function submitGoCheckIn(page) {
  await getButton(page, 'Check in').click();
  await chooseOption(page, 'Eaten since waking?', 'Yes');
  await getButton(page, 'Finish here').click();
  await getButton(page, 'See today').click();
}
