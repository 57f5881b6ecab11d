export interface PushPayload {
  title: string;
  body: string;
  jobId: string;
}

export interface PushService {
  /** `tokens` have the stored form `ios:<token>` or `android:<token>`. */
  send: (tokens: string[], payload: PushPayload) => Promise<void>;
}
