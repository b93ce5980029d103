export const MB = 1_048_576;

export const LIMITS = {
  floorArea: {min: 10, max: 5_000},
  landArea: {min: 1, max: 10_000_000},
  earliestYearBuilt: 1700,
  roomCount: {min: 0, max: 200},
  floor: {min: -5, max: 60},

  noteLength: 500,
  nameLength: 120,
  addressLength: 200,
  captionLength: 200,
  messageLength: 2_000,
  searchLength: 200,
  emailLength: 254,

  rooms: 60,
  photosPerRoom: 20,
  documents: 60,
  messages: 500,
  privateNotes: 200,
  serverDrafts: 20,

  slots: 10,
  slotDaysAhead: 30,
  visitMinutes: {min: 15, max: 480},
  visitDaysAhead: 365,

  photoLongEdge: 2_048,
  photoQuality: 80,
  mediaBytes: 20 * MB,
  fileBytes: 400 * MB,
  jsonBytes: MB,
  documentPages: 10_000,

  pageSize: 25,
  addressResults: 10,

  codeDigits: 6,
  codeMinutes: 10,
  codeAttempts: 5,
} as const;
