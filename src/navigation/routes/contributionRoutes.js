import { EditMarkerScreen } from '../../screens/EditMarkerScreen.js';
import { EditSubmissionScreen } from '../../screens/EditSubmissionScreen.js';
import { ModerationScreen } from '../../screens/ModerationScreen.js';
import { MyReportsScreen } from '../../screens/MyReportsScreen.js';
import { MySubmissionsScreen } from '../../screens/MySubmissionsScreen.js';
import { ReportProblemScreen } from '../../screens/ReportProblemScreen.js';
import { SubmitMarkerScreen } from '../../screens/SubmitMarkerScreen.js';

export const contributionRoutes = {
  screens: { MySubmissions: MySubmissionsScreen, MyReports: MyReportsScreen, Moderation: ModerationScreen },
  modals: {
    SubmitMarker: SubmitMarkerScreen,
    ReportProblem: ReportProblemScreen,
    EditMarker: EditMarkerScreen,
    EditSubmission: EditSubmissionScreen,
  },
};
