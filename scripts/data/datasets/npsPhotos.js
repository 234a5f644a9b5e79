// Selects the National Park Service's own photos. Its API also serves others', which are copyrighted.

const NPS_CREDIT_PATTERN = /\b(NPS|National Park Service)\b/i;
const THIRD_PARTY_CREDIT_PATTERN = /©|copyright|permission|courtesy/i;

export function listPublicDomainPhotos(images) {
  return images
    .filter(({ credit }) => NPS_CREDIT_PATTERN.test(credit) && !THIRD_PARTY_CREDIT_PATTERN.test(credit))
    .map(({ url, credit }) => ({ url, credit }));
}
