import { execFile } from 'node:child_process';

/** Resolves on any exit code, since validators use it for their verdict. Rejects on a crash. */
export function runCommand(program: string, args: string[], env: NodeJS.ProcessEnv = {}) {
  return new Promise<{ stdout: string; stderr: string }>((resolve, reject) => {
    const options = { env: { ...process.env, ...env }, maxBuffer: Infinity };
    execFile(program, args, options, (error, stdout, stderr) => {
      if (error && typeof error.code !== 'number') reject(error);
      else resolve({ stdout, stderr });
    });
  });
}
