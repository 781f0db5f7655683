export class RestoreError extends Error {
  constructor(readonly code: 'tooLarge' | 'tooManyPhotos' | 'cutOff' | 'foreign' | 'spreadsheets' | 'newer') {
    super(code);
  }
}
