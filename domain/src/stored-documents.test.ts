import {
  branchSchema,
  commentSchema,
  inspectionSchema,
  jobEventSchema,
  jobSchema,
  notificationSchema,
  readMarkerSchema,
  userSchema,
} from './index';
import storedDocuments from './test-support/stored-documents-v1.json';

// The fixture is what release 1.0.0 wrote to Firestore. If a test fails, change the schema, not the fixture.
describe('a Firestore document of release 1.0.0', () => {
  it.each([
    ['user', userSchema],
    ['branch', branchSchema],
    ['requestedJob', jobSchema],
    ['closedJob', jobSchema],
    ['event', jobEventSchema],
    ['inspection', inspectionSchema],
    ['comment', commentSchema],
    ['notification', notificationSchema],
    ['readMarker', readMarkerSchema],
  ])('%s parses with every field', (documentName, schema) => {
    expect(schema.parse(storedDocuments[documentName])).toMatchObject(storedDocuments[documentName]);
  });
});
