"""Tokenising and morphology that the rules, the scoring and the dictionary share."""
