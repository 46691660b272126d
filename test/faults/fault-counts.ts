/** Each is counted where it takes effect, not where it is scheduled. A run fails if any stays at 0. */
export const faultCounts = {
  'server killed': 0,
  'upload interrupted by a kill': 0,
  'hospital POST interrupted by a kill': 0,
  'database connection cut': 0,
  'upload answered with 500': 0,
  'upload reply dropped': 0,
  'upload sent to both servers at once': 0,
  'phone restarted with unsent records': 0,
  'user switched with unsent records': 0,
  'phone storage full': 0,
  'hospital outage': 0,
  'hospital request rejected': 0,
  'hospital reply dropped after a write': 0,
};
