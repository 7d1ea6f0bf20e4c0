// Spares the compiler from working out a type for each of a quarter of a million corners.
declare module '*.json' {
  const contents: unknown;
  export default contents;
}
