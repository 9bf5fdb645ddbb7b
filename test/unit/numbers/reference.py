"""Writes reference.tsv, the right values of the numeric commands, from mpmath.

    python3 reference.py [seed] [rows of each kind] > reference.tsv
"""

import random
import sys
from decimal import Context

import mpmath as mp

random.seed(int(sys.argv[1]) if len(sys.argv) > 1 else 1)
ROWS = int(sys.argv[2]) if len(sys.argv) > 2 else 4
mp.mp.dps = 650
DIGITS_32 = Context(prec=32, Emax=10**7, Emin=-(10**7))


def written(value):
    return str(DIGITS_32.create_decimal(mp.nstr(value, 50))).replace("E+", "E")


def sized(low, high, signs="+-"):
    """32 random digits, with a power of ten from low to high."""
    return lambda: written(mp.mpf(f"{random.choice(signs)}{random.randrange(10**31, 10**32)}e{random.randint(low, high) - 31}"))


def near(centre, signs="+-", closest=29):
    return lambda: written(mp.mpf(centre()) * (1 + mp.mpf(sized(-closest, -2, signs)())))


def whole(low, high):
    return lambda: str(random.randint(low, high))


def quarter_turns(quarter):
    return lambda: quarter * random.choice([1, -1, 2, 3, 4, random.randint(5, 10**9)])


def in_degrees(function):
    def of_text(text):
        sign, digits, exponent = DIGITS_32.create_decimal(text).as_tuple()
        coefficient = (-1) ** sign * int("".join(map(str, digits)))
        return function(mp.radians(coefficient * pow(10, exponent, 360) % 360 if exponent > 0 else mp.mpf(text)))

    of_text.takes_text = True
    return of_text


def beta_tail(a, b, odds):
    """The upper tail of the beta distribution, by the hypergeometric series that has only positive terms."""
    p, q = odds / (1 + odds), 1 / (1 + odds)
    if p < (a + 1) / (a + b + 2):
        return 1 - beta_tail(b, a, 1 / odds)
    return p**a * q**b / (b * mp.beta(a, b)) * mp.mp.hypsum(2, 1, "RZR", [a + b, 1, b + 1], q, maxterms=10**6)


def student_tail(n, x):
    one_side = beta_tail(mp.mpf(0.5), n / 2, x * x / n) / 2
    return one_side if x > 0 else 1 - one_side


def rows(name, function, *kinds, angle="rad"):
    for kind in kinds:
        for _ in range(ROWS):
            args = [draw() for draw in (kind if isinstance(kind, tuple) else (kind,))]
            try:
                value = function(*(args if hasattr(function, "takes_text") else map(mp.mpf, args)))
            except ZeroDivisionError:
                continue
            if angle == "deg" and abs(mp.mpf(args[0])) > 1 and not 1e-300 < abs(value) < 1e300:
                continue  # A whole number of quarter turns, where mpmath leaves noise.
            if value != 0 and not mp.mpf("1e-999999") <= abs(value) < mp.mpf("1e1000000"):
                expected = "overflow" if abs(value) > 1 else "underflow"
            else:
                expected = mp.nstr(value, 38)
            print(name, angle, " ".join(args), expected, sep="\t")


usual, small, large = sized(-2, 2), sized(-60, -3), sized(3, 60)
minute, vast, fraction = sized(-999999, -61), sized(61, 999999), sized(-2, -1)
positives = [sized(-2, 2, "+"), sized(-60, 60, "+"), sized(-999999, 999999, "+")]
one = lambda: 1
either_one = lambda: random.choice([1, -1])

for name in ["sin", "cos", "tan", "sec", "csc", "cot"]:
    function = getattr(mp, name)
    rows(name.upper(), function, usual, small, minute, large, sized(61, 500), near(quarter_turns(mp.pi / 2), closest=40))
    rows(name.upper(), in_degrees(function), usual, small, minute, large, vast, near(quarter_turns(90)), angle="deg")
for angle, unit in [("rad", 1), ("deg", mp.pi / 180)]:
    rows("ASIN", lambda x: mp.asin(x) / unit, fraction, small, minute, near(either_one, "-"), angle=angle)
    rows("ACOS", lambda x: mp.acos(x) / unit, fraction, small, minute, near(either_one, "-"), angle=angle)
    rows("ATAN", lambda x: mp.atan(x) / unit, usual, small, minute, large, vast, angle=angle)
    rows("ATAN2", lambda y, x: mp.atan2(y, x) / unit, (usual, usual), (small, large), (minute, minute), angle=angle)
rows("D→R", mp.radians, usual, vast)
rows("R→D", mp.degrees, usual, minute)
rows("HYPOT", mp.hypot, (usual, usual), (vast, vast), (minute, minute))

rows("LN", mp.log, *positives, near(one))
rows("LOG", mp.log10, *positives, near(one))
rows("LOG2", lambda x: mp.log(x, 2), *positives, near(one))
rows("LNP1", mp.log1p, *positives, small, minute, near(lambda: -1, "-"))
for name, function in [("EXP", mp.exp), ("ALOG", lambda x: 10**x), ("EXPM", mp.expm1), ("SINH", mp.sinh), ("COSH", mp.cosh), ("TANH", mp.tanh)]:
    rows(name, function, usual, small, minute, sized(2, 6), large)
rows("ASINH", mp.asinh, usual, small, minute, large, vast)
rows("ACOSH", mp.acosh, sized(0, 60, "+"), sized(61, 999999, "+"), near(one, "+"))
rows("ATANH", mp.atanh, fraction, small, minute, near(either_one, "-"))

rows("√", mp.sqrt, *positives)
rows("^", mp.power, (positives[0], usual), (positives[2], sized(-50, 0)), (usual, whole(-99, 99)), (usual, whole(-(10**6), 10**6)), (near(one), sized(1, 30)), (vast, whole(-3, 3)))
rows("XROOT", lambda x, n: x ** (1 / n), (positives[2], whole(2, 9)), (positives[1], usual), (positives[0], sized(-7, 50)))

rows("GAMMA", mp.gamma, usual, small, minute, sized(2, 5), near(lambda: -random.randint(1, 90)))
rows("!", mp.factorial, usual, small, whole(0, 60), whole(61, 250000), near(lambda: -random.randint(1, 3)))
counts = [(whole(60, 130), whole(0, 60)), (whole(10**5, 10**6), whole(0, 10**5)), (sized(31, 70, "+"), whole(0, 9999))]
rows("COMB", mp.binomial, *counts)
rows("PERM", mp.ff, *counts)

mp.mp.dps = 60
rows("NDIST", lambda mean, variance, x: mp.npdf(x, mean, mp.sqrt(variance)), (usual, positives[0], usual), (small, positives[1], small))
rows("UTPN", lambda mean, variance, x: mp.ncdf(mean - x, 0, mp.sqrt(variance)), (usual, positives[0], usual), (fraction, sized(0, 0, "+"), sized(-1, 0)))
rows("UTPC", lambda n, x: mp.gammainc(n / 2, x / 2, regularized=True), (whole(1, 3), sized(-20, 2, "+")), (whole(1, 99), sized(0, 6, "+")), (whole(10**4, 10400), near(lambda: 10200)))
rows("UTPT", student_tail, (whole(1, 30), usual), (whole(1, 3), sized(-40, 9000)), (whole(100, 400), sized(0, 1)))
rows("UTPF", lambda m, n, x: beta_tail(m / 2, n / 2, m * x / n), (whole(1, 40), whole(1, 40), positives[0]), (whole(1, 3), whole(1, 3), positives[1]), (whole(1, 2), whole(1, 2), positives[2]), (whole(3000, 9000), whole(3000, 9000), near(one, closest=3)))
