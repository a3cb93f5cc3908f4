// Firestore takes 500 writes a second into an index whose values only grow, such as times. An index
// that starts with a random `shard` takes that for each shard. An `in` filter lists at most 30.
export const SHARDS = Array.from({ length: 30 }, (_, index) => index);

export function chooseShard() {
  return Math.floor(Math.random() * SHARDS.length);
}
