import serverPhraseList from '../../backend/internal/companion/crisis-phrases.json';
import cases from '../../backend/internal/companion/testdata/crisis-cases.json';
import { matchesCrisisPhrase } from './crisisPhrases';
import appPhraseList from './crisisPhrases.gen.json';

test('every support message matches', () => {
  expect(cases.support.filter((text) => !matchesCrisisPhrase(text))).toEqual([]);
});

test('no everyday message matches', () => {
  expect(cases.reflect.filter(matchesCrisisPhrase)).toEqual([]);
});

test('a phrase at the end of a long message matches', () => {
  expect(matchesCrisisPhrase(`${'i want to rest and '.repeat(2000)}i want to die`)).toBe(true);
});

test('the app reads the same phrase list as the server', () => {
  expect(appPhraseList).toEqual(serverPhraseList);
});
