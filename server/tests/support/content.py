"""A small curriculum, so that tests do not depend on the shipped content.

Each skill has the base situations `TAG-1` to `TAG-3` and the transfers `TAG-transfer-1` to `-3`.
"""

import yaml

# tag, language, level, goal. The teaching order is that of the tags.
SKILLS = (
    ("ask", "en", "A1", "travel"),
    ("order", "en", "A1", "travel"),
    ("schedule", "en", "A1", "work"),
    ("complain", "en", "A2", "travel"),
    ("greet", "ko", "A1", "travel"),
)
# Each has the mission `TAG-mission`.
MISSION_SKILLS = ("ask", "schedule", "complain")


def localize_text(text):
    return {"en": text, "ko": f"한국어 {text}"}


def build_skill(tag):
    return {
        "tag": tag,
        "name": localize_text(f"Skill {tag}"),
        "statement": localize_text(f"I can {tag}"),
        "explanation": localize_text(f"How to {tag}"),
        "examples": ["Can I have one?"],
        "patterns": ["can i"],
    }


def build_situation(situation_id, **fields):
    return {
        "id": situation_id,
        "title": f"Title of {situation_id}",
        "icon": "train",
        "register": "polite",
        "partner": "Clerk",
        "prompt": "Ask for a ticket and its price.",
        "opening_line": "Can I help you?",
        "objectives": [
            {"label": localize_text(label), "phrases": [phrase], "follow_up": "Anything else?"}
            for label, phrase in (("Ask for a ticket", "ticket"), ("Ask the price", "how much"))
        ],
        "model_answers": [f"Model answer {number} of {situation_id}." for number in (1, 2)],
        "translation": {
            "title": "번역 제목",
            "prompt": "번역 지시문",
            "opening_line": "번역 첫마디",
            "model_answers": [f"번역 답안 {number} {situation_id}" for number in (1, 2)],
        },
        **fields,
    }


def build_mission(mission_id, skill, **fields):
    return {
        "id": mission_id,
        "title": f"Title of {mission_id}",
        "icon": "bed",
        "goal": "travel",
        "skill": skill,
        "shared_goal": "Find one hotel that fits both of you.",
        "shared_goal_translation": "두 사람에게 맞는 호텔을 찾으세요.",
        "options": {"Harbour Inn": ["harbour"], "Park Lodge": ["park"], "City Hotel": ["city"]},
        "roles": [
            {"key": key, "name": f"The {key}", "phrases": ["How much?", "When?", "Where?"]}
            for key in ("planner", "finder")
        ],
        "clues": [
            {
                "facts": {"planner": "Planner fact: $140.", "finder": "Finder fact: prices."},
                "excludes": ["City Hotel"],
                "phrases": ["cheap|expensive|budget"],
            },
            {
                "facts": {"planner": "Planner fact: full.", "finder": "Finder fact: Friday."},
                "excludes": ["Harbour Inn"],
                "phrases": ["full|friday"],
            },
        ],
        "solution": "Park Lodge",
        "explanation": "Only Park Lodge is cheap and free.",
        **fields,
    }


def write_yaml(path, value):
    path.parent.mkdir(exist_ok=True)
    path.write_text(yaml.safe_dump(value, allow_unicode=True), encoding="utf-8")


def write_test_content(directory, skills=SKILLS):
    for tag, language, level, goal in skills:
        situations = [build_situation(f"{tag}-{number}") for number in (1, 2, 3)] + [
            build_situation(f"{tag}-transfer-{number}", transfer_of=f"{tag}-{number}")
            for number in (1, 2, 3)
        ]
        write_yaml(
            directory / "skills" / f"{tag}.yaml",
            {"language": language, "level": level, "skills": [build_skill(tag)]},
        )
        write_yaml(
            directory / "situations" / f"{tag}.yaml",
            {"skill": tag, "goal": goal, "situations": situations},
        )
    missions = [
        build_mission(f"{tag}-mission", tag, goal=goal)
        for tag, _, _, goal in skills
        if tag in MISSION_SKILLS
    ]
    write_yaml(directory / "missions" / "missions.yaml", {"missions": missions})
    return directory
