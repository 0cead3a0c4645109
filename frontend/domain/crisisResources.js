import resources from './crisisResources.json';

export const DIRECTORY_URL = 'https://findahelpline.com';
const DOMESTIC_VIOLENCE_TAG = 'domestic-violence';
export const REGIONS = [...new Set(resources.map(({ region }) => region))];
export const IDENTITY_TAGS = [...new Set(resources.flatMap(({ identityTags }) => identityTags))].filter(
  (tag) => tag !== DOMESTIC_VIOLENCE_TAG,
);

/**
 * Returns the region's lines. In `lines`, those that match identityTags come first, then the general ones.
 * `domesticViolenceLines` holds the remaining lines of that kind, whatever the tags.
 */
export function selectCrisisResources(region, identityTags) {
  const regionLines = resources.filter((resource) => resource.region === region);
  const isMatching = (line) => line.identityTags.some((tag) => identityTags.includes(tag));
  return {
    lines: [
      ...regionLines.filter(isMatching),
      ...regionLines.filter((line) => line.identityTags.length === 0),
    ],
    domesticViolenceLines: regionLines.filter(
      (line) => line.identityTags.includes(DOMESTIC_VIOLENCE_TAG) && !isMatching(line),
    ),
  };
}

/** Returns those of identityTags for which region has no line. */
export function listUnmatchedTags(region, identityTags) {
  const regionTags = resources.filter((line) => line.region === region).flatMap((line) => line.identityTags);
  return identityTags.filter((tag) => !regionTags.includes(tag));
}
