// City lookups. The city table is on the server, so both need a connection.

export function createCityService({ callFunction }) {
  return {
    getNearestCity: ({ lat, lng }) => callFunction('getNearestCity', { lat, lng }),
    searchCities: ({ query, origin }) => callFunction('searchCities', { query, origin }),
  };
}
