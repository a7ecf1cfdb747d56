"""Restores the particles that the analyser misreads in a wrong form: 을 as a noun in 김치을.

The rules for particle choice then see them, and correct 김치을 좋아요 to 김치가, not 김치를.
"""

from dataclasses import replace

from malmun.ai.feedback import Finding
from malmun.ai.rules.korean.answer import Answer
from malmun.ai.rules.korean.morphology import group_words


def reanalyse_particle(answer: Answer, finding: Finding) -> Answer:
    """Return `answer` with the words of a form `finding` analysed as their correction is."""
    start_index, end_index = finding.span.start_index, finding.span.end_index
    # A correction of another length, such as 로 for 으로, would shift the indexes.
    if finding.error_class != "particle_form" or len(finding.corrected) != end_index - start_index:
        return answer
    first_index, last_index = map(answer.get_word_index, (start_index, end_index - 1))
    bounds = answer.words[first_index].start_index, answer.words[last_index].end_index
    # The form rule has analysed this replacement, so the result is cached.
    comparison = answer.analyse_replacement(end_index - 1, end_index, finding.corrected[-1])
    morphemes = [
        item._replace(form=answer.text[item.start_index : end_index])
        if item.end_index == end_index
        else item
        for item in comparison.corrected_morphemes
        if bounds[0] <= item.start_index < bounds[1]
    ]
    words = group_words(answer.text, morphemes)
    if not words or (words[0].start_index, words[-1].end_index) != bounds:
        return answer
    return replace(
        answer, words=[*answer.words[:first_index], *words, *answer.words[last_index + 1 :]]
    )
