export function isRouteAllowed(route, audiences) {
  return route.audiences.some(audience => audiences.includes(audience));
}
