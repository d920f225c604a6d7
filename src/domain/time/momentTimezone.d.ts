// The 10-year build has no declarations. It adds the same `moment.tz` as the main build.
/// <reference types="moment-timezone" />
