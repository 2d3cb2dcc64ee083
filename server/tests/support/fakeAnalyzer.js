const FAKE_RESULT = { status: 'done', inkL: 30, skinL: 70, contrast: 40, fadePct: 0 };

/** An analyzer that records its inputs. `onAnalyze` may delay it, throw, or override the result. */
export function createFakeAnalyzer() {
  const analyzer = {
    inputs: [],
    onAnalyze: undefined,
    async analyzePhoto(input) {
      analyzer.inputs.push(input);
      return { ...FAKE_RESULT, ...(await analyzer.onAnalyze?.(input)) };
    },
    async close() {},
    reset() {
      analyzer.inputs = [];
      analyzer.onAnalyze = undefined;
    },
    /** Blocks every analysis that starts before the returned function is called. */
    blockAnalyses() {
      let resolveBlock;
      const block = new Promise((resolve) => (resolveBlock = resolve));
      analyzer.onAnalyze = () => block;
      return (result) => {
        analyzer.onAnalyze = undefined;
        resolveBlock(result);
      };
    },
  };
  return analyzer;
}
