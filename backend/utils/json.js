function replaceDate(key, value) {
  return this[key] instanceof Date ? this[key].getTime() : value;
}

/** Serialises `value` with Dates as epoch milliseconds. */
export function stringifyJson(value) {
  return JSON.stringify(value, replaceDate);
}
