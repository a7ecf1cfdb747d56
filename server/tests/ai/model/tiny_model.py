"""A language model with random weights, small enough to write for each test run."""

import gguf
import numpy as np

EMBEDDING_LENGTH = 32
CONTEXT_LENGTH = 8192
CONTROL_TOKENS = ("<unk>", "<s>", "</s>", "<|im_start|>", "<|im_end|>")
BYTE_TOKENS = tuple(f"<0x{byte:02X}>" for byte in range(256))
TOKENS = (*CONTROL_TOKENS, *BYTE_TOKENS, "▁")
BLOCK_MATRICES = ("attn_q", "attn_k", "attn_v", "attn_output", "ffn_gate", "ffn_up", "ffn_down")
# Bans invalid UTF-8, and steers the model to one entry per list and to short strings.
BYTE_BIASES = {**dict.fromkeys(range(0x80, 0x100), -10), ord('"'): 3, ord("{"): 2, ord("]"): 1}


def write_tiny_model(path):
    writer = gguf.GGUFWriter(path, "llama")
    add_architecture(writer)
    add_vocabulary(writer)
    add_weights(writer)
    writer.write_header_to_file()
    writer.write_kv_data_to_file()
    writer.write_tensors_to_file()
    writer.close()


def add_architecture(writer):
    writer.add_context_length(CONTEXT_LENGTH)
    writer.add_embedding_length(EMBEDDING_LENGTH)
    writer.add_feed_forward_length(EMBEDDING_LENGTH)
    writer.add_block_count(1)
    writer.add_head_count(1)
    writer.add_layer_norm_rms_eps(1e-5)


def add_vocabulary(writer):
    writer.add_tokenizer_model("llama")
    writer.add_token_list(TOKENS)
    writer.add_token_scores([0.0] * len(TOKENS))
    writer.add_token_types(
        [gguf.TokenType.CONTROL] * len(CONTROL_TOKENS)
        + [gguf.TokenType.BYTE] * len(BYTE_TOKENS)
        + [gguf.TokenType.NORMAL]
    )
    writer.add_eos_token_id(TOKENS.index("<|im_end|>"))
    writer.add_add_space_prefix(False)


def add_weights(writer):
    generator = np.random.default_rng(0)
    row_counts = {"token_embd": len(TOKENS), "output": len(TOKENS)}
    row_counts |= {f"blk.0.{name}": EMBEDDING_LENGTH for name in BLOCK_MATRICES}
    matrices = {
        name: generator.normal(scale=0.01, size=(row_count, EMBEDDING_LENGTH))
        for name, row_count in row_counts.items()
    }
    # A constant first dimension turns the output matrix's first column into a logit bias.
    matrices["token_embd"][:, 0] = 1
    for byte, bias in BYTE_BIASES.items():
        matrices["output"][TOKENS.index(BYTE_TOKENS[byte]), 0] = bias
    for name, matrix in matrices.items():
        writer.add_tensor(f"{name}.weight", matrix.astype(np.float32))
    for name in ("output_norm", "blk.0.attn_norm", "blk.0.ffn_norm"):
        writer.add_tensor(f"{name}.weight", np.ones(EMBEDDING_LENGTH, np.float32))
