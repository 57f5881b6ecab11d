import { getJobTitle } from '@lotmark/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { launchAs } from './account';
import { fillField, findControl, pressControl } from '../controls';

/** The item height in FlashList's Jest setup. */
const MOCK_CARD_HEIGHT = 100;

function getCardName(job) {
  return new RegExp(`${getJobTitle(job)} `);
}

export function findJobCard(job) {
  return findControl(getCardName(job));
}

export function queryJobCard(job) {
  return screen.queryByRole('button', { name: getCardName(job) });
}

export function openJob(job) {
  return pressControl(getCardName(job));
}

export async function launchIntoJob(phone, session, job) {
  await launchAs(phone, session);
  await openJob(job);
}

export async function scrollJobsPast(visibleJob, cardCount) {
  const contentOffset = { x: 0, y: cardCount * MOCK_CARD_HEIGHT };
  let list = await findJobCard(visibleJob);
  while (list.type !== 'RCTScrollView') list = list.parent;
  await fireEvent.scroll(list, { nativeEvent: { contentOffset } });
}

export function searchJobs(text) {
  return fillField('VIN, plate or lot', text);
}

/** Newest first. */
export function findTimelineEvents() {
  return screen.findAllByRole('listitem');
}

export function openComments() {
  return pressControl(/^Comments/, 'tab');
}

export async function sendComment(text) {
  await fillField('Comment', text);
  await pressControl('Send comment');
}
