export interface HttpRequestOptions {
  headers: Record<string, string>;
  /** Total time allowed for the request. */
  timeoutMs: number;
  signal?: AbortSignal;
}

export interface HttpResponse {
  status: number;
  body: string;
}

export interface HttpClient {
  /**
   * Sends a GET without cookies and resolves for any HTTP status. Rejects with a `SaveError` of kind
   * `Offline`, `Timeout` or, when `signal` is aborted, `Cancelled`.
   */
  getText(url: string, options: HttpRequestOptions): Promise<HttpResponse>;
}
