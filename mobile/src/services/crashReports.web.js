// Crashlytics has no web version. React writes what its boundaries catch to the console.
export function setCrashReportUser() {}
export function reportCrash() {}
