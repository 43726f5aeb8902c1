/** Source of the current time. Entry points supply it, so that tests can control it. */
export interface Clock {
  now(): Date;
}
