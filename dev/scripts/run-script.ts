/** Exits with the code that `main` resolves with. An error is printed as one line, without its stack. */
export function runScript(main: () => Promise<number>): void {
  main().then(
    (exitCode) => {
      process.exitCode = exitCode;
    },
    (error: Error) => {
      console.error(error.message);
      process.exitCode = 1;
    },
  );
}
