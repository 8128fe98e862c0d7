import { ErrorBoundary } from "react-error-boundary";
import { reportCrash } from "../../platform/crashReports";
import CrashPage from "./sections/CrashPage";

/** Reports a crash of the screens within, and shows a page that still leads to Emergency. */
const CrashBoundary = ({ children }) => (
  <ErrorBoundary FallbackComponent={CrashPage} onError={reportCrash}>
    {children}
  </ErrorBoundary>
);

export default CrashBoundary;
