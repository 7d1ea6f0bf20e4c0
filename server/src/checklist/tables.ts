export interface ChecklistTables {}
