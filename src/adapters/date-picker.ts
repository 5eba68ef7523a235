// SCAFFOLD
export type DatePickerAdapter = object;
