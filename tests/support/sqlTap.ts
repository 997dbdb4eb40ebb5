/**
 * Runs in the page before the app. It taps the messages to expo-sqlite's worker, so that tests can
 * read the database, time it and make it fail without any hook in the release build.
 */
export const SQL_TAP = `(() => {
  const post = Worker.prototype.postMessage;
  const sources = new Map();
  const waiting = new Map();
  let worker, nativeDatabaseId, nextId = -1;

  const ask = (type, data) =>
    new Promise((resolve, reject) => {
      const id = nextId--;
      waiting.set(id, ({ result, error }) => (error ? reject(new Error(error)) : resolve(result)));
      post.call(worker, { type, id, data: { nativeDatabaseId, ...data }, isSync: false });
    });

  const tap = (window.sqlTap = {
    /** Given each statement's SQL; a returned message becomes its error. */
    fail: window.failSql ?? null,
    /** Given each statement's SQL and when it was sent and answered. */
    onDone: null,
    exec: (source) => ask('exec', { source }),
    async prepare(source) {
      const nativeStatementId = nextId--;
      await ask('prepare', { nativeStatementId, source });
      return (type, params = []) =>
        ask(type, { nativeStatementId, bindParams: { ...params }, bindBlobParams: {}, shouldPassAsArray: true });
    },
    async query(source, params) {
      const send = await tap.prepare(source);
      const { firstRowValues } = await send('run', params);
      const rows = firstRowValues.length > 0 ? [firstRowValues, ...(await send('getAll'))] : [];
      await send('finalize');
      return rows;
    },
  });

  Worker.prototype.postMessage = function (message) {
    if (!worker) {
      worker = this;
      // The app hears first and may redraw at once, so the time comes from the event, not the clock.
      worker.addEventListener('message', ({ data, timeStamp }) => {
        waiting.get(data.id)?.(data, timeStamp);
        waiting.delete(data.id);
      });
    }
    const { type, id, data } = message;
    nativeDatabaseId = data.nativeDatabaseId ?? nativeDatabaseId;
    if (type === 'prepare') sources.set(data.nativeStatementId, data.source);
    const sql = type === 'exec' ? data.source : type === 'run' && sources.get(data.nativeStatementId);
    const error = sql && tap.fail?.(sql);
    if (error) return setTimeout(() => this.dispatchEvent(new MessageEvent('message', { data: { id, error } })));
    const sentAt = performance.now();
    if (sql && tap.onDone) waiting.set(id, (_, doneAt) => tap.onDone?.(sql, sentAt, doneAt));
    post.call(this, message);
  };
})()`;
