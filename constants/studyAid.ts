export const STUDY_AID_LINE =
  'This is a study aid. Your protocol itself is the authority. Page text is sent to the app’s server to write questions.';
