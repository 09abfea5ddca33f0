"""Eight weeks of solved doubts, for Analytics and search."""

from datetime import timedelta
from itertools import product
from random import Random

from dev.seed.accounts import AARAV, DIYA, MEERA, PRIYA, ROHAN
from dev.seed.seeder import Seeder
from samjho.services.doubts.lifecycle import rate_doubt
from samjho.services.notifications.inbox import mark_all_notifications_read

STUDENTS = [AARAV, DIYA, PRIYA]
EXPERTS_BY_SUBJECT = {"physics": [MEERA], "maths": [MEERA, MEERA, ROHAN], "chemistry": [ROHAN]}

# Subject, title, question, answer.
SOLVED_DOUBTS = [
    (
        "physics",
        "Speed or velocity on a circular track?",
        "After one lap my velocity is zero but my speed isn’t. Why?",
        "Velocity uses displacement, and a lap ends where it began.",
    ),
    (
        "physics",
        "Resistors in parallel",
        "Why is the total smaller than the smallest resistor?",
        r"Each branch is another path. $$\frac{1}{R} = \frac{1}{R_1} + \frac{1}{R_2}$$",
    ),
    (
        "physics",
        "Sign of the focal length",
        "Is f negative for a concave mirror?",
        "Yes. The focus is in front of the mirror, against the direction of the incoming light.",
    ),
    (
        "physics",
        "Work done by a porter",
        "He carries a bag along a platform. How is the work zero?",
        r"His force is up and he moves sideways. $$W = Fs\cos 90^\circ = 0$$",
    ),
    (
        "physics",
        "Why do action and reaction not cancel?",
        "They are equal and opposite, so how does anything move?",
        "They act on different bodies. Only forces on the same body can cancel.",
    ),
    (
        "maths",
        "Sum of the first 20 odd numbers",
        "Is there a faster way than adding them all?",
        r"It is an AP with a = 1, d = 2. $$S_{20} = \frac{20}{2}(2 + 19 \times 2) = 400$$",
    ),
    (
        "maths",
        "When are the roots equal?",
        "Find k if x² + kx + 9 = 0 has equal roots.",
        r"The discriminant must be zero. $$k^2 - 36 = 0 \Rightarrow k = \pm 6$$",
    ),
    (
        "maths",
        "Probability of at least one head",
        "Two coins are tossed. I got 1/2 but the book says 3/4.",
        "List the outcomes: HH, HT, TH, TT. Three of the four have a head.",
    ),
    (
        "chemistry",
        "Moles in 22 g of CO₂",
        "Which mass do I divide by?",
        "The molar mass: 12 + 2 × 16 = 44 g/mol. So 22 g is 0.5 mol.",
    ),
    (
        "chemistry",
        "Balancing the burning of methane",
        "My oxygen atoms never match.",
        r"Balance C, then H, and O last. $$\ce{CH4 + 2O2 -> CO2 + 2H2O}$$",
    ),
]


def seed_history(seeder: Seeder) -> None:
    random = Random(11)
    for student, (subject_id, title, text, answer) in product(STUDENTS, SOLVED_DOUBTS):
        seeder.rewind_clock(timedelta(days=random.triangular(2, 56, 2)))
        doubt = seeder.ask_doubt(student, subject_id, title, text)
        expert = random.choice(EXPERTS_BY_SUBJECT[subject_id])
        seeder.solve_doubt(expert, doubt, [answer], minutes=random.randint(8, 200))
        rate_doubt(seeder.session, doubt.student_id, doubt.id, random.choice([4, 5, 5]), seeder.now)
    for student in STUDENTS:
        mark_all_notifications_read(seeder.session, seeder.get_user_id(student), target_id=None)
