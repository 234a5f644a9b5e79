export const getLocales = () => [{ regionCode: 'US' }];
