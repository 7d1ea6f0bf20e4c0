export interface SearchTables {
  fleetVersion: { version: string };
}
