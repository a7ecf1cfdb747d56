"""The names under which partners see each other. Each call draws new ones."""

import random

ADJECTIVES = "Amber Brave Bright Calm Clever Gentle Golden Happy Kind Lucky Merry Sunny Swift"
BIRDS = "Crane Dove Falcon Finch Heron Lark Owl Penguin Puffin Robin Sparrow Swan Wren"


def generate_aliases(count: int) -> list[str]:
    """No two of the aliases share a word."""
    words = (random.sample(source.split(), count) for source in (ADJECTIVES, BIRDS))
    return [" ".join(pair) for pair in zip(*words, strict=True)]
