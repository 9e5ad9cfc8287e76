import type { Fetch } from '../../src/infrastructure/api/api-client';

interface Exchange {
  request: Request;
  response?: Response;
  resolve: (response: Response) => void;
  reject: (error: Error) => void;
}

/** Holds a device's request, and then its response, until the test lets it pass or drops it. */
export class SteppedTransport {
  private exchange: Exchange | null = null;

  readonly fetch: Fetch = (request) =>
    new Promise((resolve, reject) => {
      this.exchange = { request, resolve, reject };
    });

  get hasExchange(): boolean {
    return this.exchange !== null;
  }

  /** Passes the request to the real server or, once it has answered, the response to the device. */
  async advanceExchange(): Promise<void> {
    const { exchange } = this;
    if (exchange?.response) {
      this.exchange = null;
      exchange.resolve(exchange.response);
    } else if (exchange) {
      const response = await fetch(exchange.request);
      exchange.response = new Response(await response.text(), response);
    }
  }

  /** Loses the request or, if the server has already handled it, the response. */
  dropExchange(): void {
    this.exchange?.reject(new TypeError('Network request failed'));
    this.exchange = null;
  }
}
