// Usage: node runWithBabel.js evaluateDateCalls.js CALLS
// CALLS is a JSON list of `[timeZone, functionName, arguments]`; the results are
// printed as JSON. It is a script because a Jest test cannot change its time zone.
import * as dates from '../../src/domain/dates';
import * as dueDates from '../../src/domain/dueDates';

const functions = { ...dates, ...dueDates };
const results = JSON.parse(process.argv[2]).map(
  ([timeZone, functionName, parameters]) => {
    process.env.TZ = timeZone;
    return functions[functionName](...parameters);
  },
);
process.stdout.write(JSON.stringify(results));
