import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';

/** Apache 2.0, 2.5 GB, and it answers without thinking aloud first. */
export const DEFAULT_MODEL = 'unsloth/Qwen3-4B-Instruct-2507-GGUF:Q4_K_M';

const HUB_NAME = /^\w[\w.-]*\/[\w.-]+(:\w+)?$/;
const LATER_SHARD = /-(?!00001)\d{5}-of-\d{5}\.gguf$/;

function weightsIn(folder: string): string {
  const files = readdirSync(folder).filter((file) => file.endsWith('.gguf') && !LATER_SHARD.test(file));
  const [file, ...others] = files;
  if (file && !others.length) return path.join(folder, file);
  throw new Error(
    file
      ? `${folder} holds several models. Name one of them: ${files.join(', ')}`
      : `${folder} holds no .gguf file. Convert safetensors with llama.cpp's convert_hf_to_gguf.py first.`,
  );
}

/** `source` is a .gguf file, a folder that holds one, or a GGUF repository on Hugging Face. */
export function modelArguments(source: string, from: string): { name: string; flags: string[] } {
  const local = path.resolve(from, source);
  if (existsSync(local)) {
    const file = statSync(local).isDirectory() ? weightsIn(local) : local;
    return { name: path.basename(file, '.gguf'), flags: ['--model', file] };
  }
  if (HUB_NAME.test(source) && !source.endsWith('.gguf')) {
    return { name: path.posix.basename(source), flags: ['--hf-repo', source] };
  }
  throw new Error(`${source} is not a file, a folder or a name such as ${DEFAULT_MODEL}.`);
}
