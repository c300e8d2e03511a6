import { AppError, getErrorDetails, type ErrorDetails } from '@/lib/errors';

type RemoteFunction = (...args: unknown[]) => unknown;

type Message =
  | { type: 'call'; callId: number; functionId: number; args: unknown[] }
  | { type: 'result'; callId: number; value?: unknown; error?: ErrorDetails }
  | { type: 'abort'; signalId: number };

/** The id under which each peer exposes its entry function. */
const ENTRY_FUNCTION_ID = 0;

function encodeBytes(bytes: Uint8Array): string {
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

/** One end of a symmetric JSON RPC channel that also carries functions, AbortSignals and Uint8Arrays. */
export class RpcPeer {
  private nextId = ENTRY_FUNCTION_ID + 1;
  private readonly localFunctions = new Map<number, RemoteFunction>();
  private readonly remoteSignals = new Map<number, AbortController>();
  private readonly pendingCalls = new Map<number, { resolve(value: unknown): void; reject(error: AppError): void }>();

  constructor(
    private readonly sendText: (text: string) => void,
    entryFunction?: RemoteFunction,
  ) {
    if (entryFunction) this.localFunctions.set(ENTRY_FUNCTION_ID, entryFunction);
  }

  get pendingCallCount(): number {
    return this.pendingCalls.size;
  }

  callEntryFunction(...args: unknown[]): Promise<unknown> {
    return this.callFunction(ENTRY_FUNCTION_ID, args);
  }

  async receiveText(text: string): Promise<void> {
    const message: Message = JSON.parse(text, (_key, value) => this.decodeValue(value));
    if (message.type === 'abort') return this.remoteSignals.get(message.signalId)?.abort();
    if (message.type === 'result') {
      const pendingCall = this.pendingCalls.get(message.callId);
      this.pendingCalls.delete(message.callId);
      if (message.error) return pendingCall?.reject(new AppError(message.error.code, message.error.parameters));
      return pendingCall?.resolve(message.value);
    }
    try {
      const value = await this.localFunctions.get(message.functionId)?.(...message.args);
      this.sendMessage({ type: 'result', callId: message.callId, value });
    } catch (error) {
      this.sendMessage({ type: 'result', callId: message.callId, error: getErrorDetails(error) });
    }
  }

  /** Aborts the work that the disconnected peer started. */
  abortRemoteSignals(): void {
    this.remoteSignals.forEach((controller) => controller.abort());
  }

  private callFunction(functionId: number, args: unknown[]): Promise<unknown> {
    const callId = this.nextId++;
    return new Promise((resolve, reject) => {
      this.pendingCalls.set(callId, { resolve, reject });
      this.sendMessage({ type: 'call', callId, functionId, args });
    });
  }

  private sendMessage(message: Message): void {
    const encodeValue = this.encodeValue.bind(this);
    // `this[key]` is the value before toJSON, which would turn a Buffer into a plain object.
    this.sendText(
      JSON.stringify(message, function replaceValue(this: Record<string, unknown>, key) {
        return encodeValue(this[key], Array.isArray(this));
      }),
    );
  }

  private encodeValue(value: unknown, isArrayElement: boolean): unknown {
    if (value === undefined && isArrayElement) return { $undefined: true };
    if (value instanceof Uint8Array) return { $bytes: encodeBytes(value) };
    if (typeof value === 'function') {
      this.localFunctions.set(this.nextId, value as RemoteFunction);
      return { $function: this.nextId++ };
    }
    if (value instanceof AbortSignal) {
      const signalId = this.nextId++;
      value.addEventListener('abort', () => this.sendMessage({ type: 'abort', signalId }));
      return { $signal: signalId, isAborted: value.aborted };
    }
    return value;
  }

  private decodeValue(value: unknown): unknown {
    if (typeof value !== 'object' || value === null) return value;
    if ('$undefined' in value) return undefined;
    if ('$bytes' in value) return Uint8Array.from(atob(String(value.$bytes)), (character) => character.charCodeAt(0));
    if ('$function' in value) return (...args: unknown[]) => this.callFunction(Number(value.$function), args);
    if ('$signal' in value && 'isAborted' in value) {
      const controller = new AbortController();
      if (value.isAborted) controller.abort();
      this.remoteSignals.set(Number(value.$signal), controller);
      return controller.signal;
    }
    return value;
  }
}
