/** Records a request without sending it. */
export class FakeXmlHttpRequest {
  static lastRequest = null;

  onloadend = null;

  open() {}

  setRequestHeader() {}

  send(body) {
    this.body = body;
    FakeXmlHttpRequest.lastRequest = this;
  }

  receiveResponse(status, responseText) {
    Object.assign(this, { status, responseText });
    this.onloadend();
  }
}

// axios looks for this global as it loads, so import this module before any that imports axios.
globalThis.XMLHttpRequest = FakeXmlHttpRequest;
