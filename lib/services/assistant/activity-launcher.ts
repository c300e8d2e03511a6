/** An implicit Android intent. */
export interface ActivityRequest {
  action: string;
  data?: string;
  /** Numbers are passed as Int. */
  extras?: Record<string, string | number>;
}

/** Both methods reject with `activity_not_found` when no installed app handles the request. */
export interface ActivityLauncher {
  startActivity(request: ActivityRequest): Promise<void>;
  openLink(url: string): Promise<void>;
}
