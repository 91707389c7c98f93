export const DISCLAIMER =
  'This app is for field review and teaching. It is not an interpretation or reserves platform. You must confirm geometry, coordinate reference system, byte mappings, processing history and source integrity on your own.';
