// Maps a deep link to a route. Links come from outside the app, so anything unexpected is NotFound.
import { LINK_PREFIX } from '../../domain/links.js';
import { isValidId } from '../../domain/schemas.js';

const NOT_FOUND_ROUTE = { name: 'NotFound' };

/** Returns `{ name, params }`, or null for a link that only opens the app. */
export function getRouteForLink(url) {
  if (typeof url !== 'string' || !url.startsWith(LINK_PREFIX)) return NOT_FOUND_ROUTE;
  const [path, query = ''] = url.slice(LINK_PREFIX.length).split(/[?#]/);
  const [resource, id, ...extraSegments] = path.toLowerCase().split('/').filter(Boolean);
  if (resource === undefined) return null;
  if (resource === 'submissions' && id === undefined) return { name: 'MySubmissions' };
  if (!isValidId(id) || extraSegments.length > 0) return NOT_FOUND_ROUTE;

  switch (resource) {
    case 'marker':
      return {
        name: 'MarkerDetail',
        params: { markerId: id, autoplay: query.split('&').includes('autoplay=true') },
      };
    case 'submissions':
      return { name: 'MySubmissions', params: { submissionId: id } };
    case 'trip':
      return { name: 'TripDetail', params: { sessionId: id } };
    case 'native-land':
      return { name: 'NativeLand', params: { nativeLandId: id } };
    default:
      return NOT_FOUND_ROUTE;
  }
}
