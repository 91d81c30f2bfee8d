// Windows Node cannot open a Unix pipe as a stream, but it can read and write one as a file.
const fs = process.getBuiltinModule('node:fs');
const { Writable } = process.getBuiltinModule('node:stream');

const writerTo = (fd) =>
  new Writable({
    write(chunk, _encoding, done) {
      fs.writeSync(fd, chunk);
      done();
    },
  });

if (process.getBuiltinModule('node:worker_threads').isMainThread) {
  let stdin;
  Object.defineProperties(process, {
    stdin: { get: () => (stdin ??= fs.createReadStream('', { fd: 0 })) },
    stdout: { value: writerTo(1) },
    stderr: { value: writerTo(2) },
  });
}
