"""Converts directory text and queries to the terms of the search index.

A church's terms are every prefix of each of its words, plus each word's stem as an exact term.
"""

import re
from functools import lru_cache
from string import ascii_lowercase

from anyascii import anyascii

EXACT_TERM_MARKER = "="
MAX_WORD_LENGTH = 24
MIN_CORRECTABLE_LENGTH = 3
INWARD_POSTCODE_LENGTH = 3
POSSESSIVE_PATTERN = re.compile(r"['`]s\b|['`]")
WORD_PATTERN = re.compile(r"[a-z0-9]+")
ABBREVIATIONS = {"saint": "st", "mount": "mt"}
EXPANSIONS = {abbreviation: word for word, abbreviation in ABBREVIATIONS.items()}


def split_words(text: str) -> list[str]:
    """Return the lower-case ASCII words of `text`, without possessive endings."""
    ascii_text = POSSESSIVE_PATTERN.sub("", anyascii(text).lower())
    return [word[:MAX_WORD_LENGTH] for word in WORD_PATTERN.findall(ascii_text)]


def get_stem(word: str) -> str:
    """Return the form that spellings of `word` share: "marys" is "mary", "saint" is "st"."""
    if word in ABBREVIATIONS:
        return ABBREVIATIONS[word]
    if len(word) > 3 and word.isalpha() and not word.endswith("ss"):
        return word.removesuffix("s")
    return word


@lru_cache(maxsize=10_000)
def split_stems(text: str) -> frozenset[str]:
    """Cached: ranking calls it for each candidate, and names and towns repeat."""
    return frozenset(get_stem(word) for word in split_words(text))


def build_exact_term(stem: str) -> str:
    return EXACT_TERM_MARKER + stem


def list_church_words(name: str, town: str, suburb: str | None, postcode: str | None) -> set[str]:
    words = set(split_words(f"{name} {town} {suburb or ''}"))
    words |= {EXPANSIONS[word] for word in words & EXPANSIONS.keys()}
    postcode_words = split_words(postcode or "")
    if postcode_words:
        # A postcode matches with or without its space, whichever way it was stored.
        compact_postcode = "".join(postcode_words)[:MAX_WORD_LENGTH]
        words |= {*postcode_words, compact_postcode}
        if not compact_postcode.isdigit():
            words.add(compact_postcode[-INWARD_POSTCODE_LENGTH:])
    return words


def build_search_terms(words: set[str]) -> list[str]:
    stems = {get_stem(word) for word in words}
    prefixes = {word[:length] for word in words | stems for length in range(1, len(word) + 1)}
    return sorted(prefixes | {build_exact_term(stem) for stem in stems})


def list_typo_corrections(word: str) -> set[str]:
    """Return the stems within one deletion, transposition, substitution or insertion of `word`."""
    if len(word) < MIN_CORRECTABLE_LENGTH or not word.isalpha():
        return set()
    splits = [(word[:index], word[index:]) for index in range(len(word) + 1)]
    deletions = {head + tail[1:] for head, tail in splits}
    transpositions = {head + tail[1:2] + tail[:1] + tail[2:] for head, tail in splits}
    substitutions = {head + char + tail[1:] for head, tail in splits for char in ascii_lowercase}
    insertions = {head + char + tail for head, tail in splits for char in ascii_lowercase}
    return {get_stem(edit) for edit in deletions | transpositions | substitutions | insertions}
