"""Write a tiny language model with random weights: `python -m evaluation.random_model FILE`.

It knows nothing, but a server that loads it must accept our requests and obey their schemas.
"""

import argparse
from pathlib import Path

import numpy as np
from gguf import GGUFWriter, TokenType

WIDTH = 64
HEAD_COUNT = 2
CONTEXT_LENGTH = 8192
CHAT_TEMPLATE = "{% for message in messages %}{{ message.content }}\n{% endfor %}"
SPECIAL_TOKENS = {"<unk>": TokenType.UNKNOWN, "<s>": TokenType.CONTROL, "</s>": TokenType.CONTROL}
# Raised so that strings and lists end within the output's token limit.
CLOSING_CHARACTERS = '"]}'
CLOSING_BIAS = 0.06


def write_model(path: Path) -> None:
    tokens = SPECIAL_TOKENS | {f"<0x{value:02X}>": TokenType.BYTE for value in range(256)}
    writer = GGUFWriter(path, "llama")
    writer.add_context_length(CONTEXT_LENGTH)
    writer.add_embedding_length(WIDTH)
    writer.add_block_count(1)
    writer.add_feed_forward_length(WIDTH)
    writer.add_head_count(HEAD_COUNT)
    writer.add_layer_norm_rms_eps(1e-5)
    writer.add_tokenizer_model("llama")
    writer.add_token_list(list(tokens))
    writer.add_token_types(list(tokens.values()))
    writer.add_token_scores([0.0] * len(tokens))
    writer.add_chat_template(CHAT_TEMPLATE)

    generator = np.random.default_rng(0)
    embeddings, outputs = generator.normal(0, 0.02, (2, len(tokens), WIDTH)).astype(np.float32)
    for character in CLOSING_CHARACTERS:
        outputs[len(SPECIAL_TOKENS) + ord(character)] += CLOSING_BIAS
    writer.add_tensor("token_embd.weight", embeddings + 1)
    writer.add_tensor("output.weight", outputs)
    for name in ("output_norm", "blk.0.attn_norm", "blk.0.ffn_norm"):
        writer.add_tensor(f"{name}.weight", np.ones(WIDTH, np.float32))
    for name in ("attn_q", "attn_k", "attn_v", "attn_output", "ffn_gate", "ffn_up", "ffn_down"):
        weights = generator.normal(0, 0.02, (WIDTH, WIDTH)).astype(np.float32)
        writer.add_tensor(f"blk.0.{name}.weight", weights)
    writer.write_header_to_file()
    writer.write_kv_data_to_file()
    writer.write_tensors_to_file()
    writer.close()


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("output_file", type=Path)
    write_model(parser.parse_args().output_file)
