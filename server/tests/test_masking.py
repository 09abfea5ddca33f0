import pytest

from samjho.services.masking import MASK, has_contact_details, mask_contact_details

PHONE_NUMBERS = [
    "9876543210",
    "98450 12763",
    "98450.12763",
    "984-501-2763",
    "(984) 501 2763",
    "098450 12763",
    "91 984 501 2763",
    "(+91) 98450-12763",
    "+ 91 98450 12763",
    "011-2345 6781",
    "(212) 555-0142",
    "0044 20 7946 0123",
    "+44 20 7946 0123",
    "९८४५० १२७६३",
    "９８４５０１２７６３",
    "98450\u200b12763",
    "98450\r\n12763",
    "+91\u00a098450\u201112763",
    "".join(f"{digit}\ufe0f\u20e3" for digit in "9845012763"),
    "https://wa.me/919845012763?text=hi",
    "chat.whatsapp.com/AbCdEf123",
    "9 8 4 5 0 1 2 7 6 3",
    "98 45 01 27 63",
    "98-45-31-27-63",
    "9845O l2763",
    "98450 uske baad 12763",
    "Nine eight double four 5 triple 2 six three",
    "nineeightfourfivezeroonetwosevensixthree",
    "ninety eight forty five twelve seventy sixty-three",
    "nau aath chaar paanch shunya ek do saat chhe teen",
    "नौ आठ चार पाँच शून्य एक दो सात छह तीन",
    "नौ आठ चार पाँच शून्\u200dय एक दो सात छह तीन",
    "नाइन एट फ\u093cोर \u095eाइव ज\u093cीरो वन टू सेवन सिक्स थ्री",
    "nine  eight  double  four  five  one  two  seven  six  three",
]
EMAIL_ADDRESSES = [
    "Riya.K+maths@school.example",
    "9845012763@example.com",
    "riya @ gmail . com",
    "riya@gmail",
    "ri\u200bya@exam\u00adple.org",
    "riya@gmail,com",
    "riya dot k at gmail dot com",
    "riya 2010 at the rate yahoo dot co dot in",
    "riya {at} example {dot} org",
    "riya at example dot org",
    "riya_k at example.org",
    "riya2010 gmail com",
    "riyaatgmaildotcom",
    "riya gmail dot com",
    "r i y a @ g m a i l . c o m",
    "रिया एट जीमेल डॉट कॉम",
]


@pytest.mark.parametrize("contact", PHONE_NUMBERS + EMAIL_ADDRESSES)
@pytest.mark.parametrize("template", ["{}", "İ ß ２²  Sir, {} 🙏\nठीक है?"])
def test_mask_replaces_only_the_contact(template, contact):
    assert mask_contact_details(template.format(contact)) == template.format(MASK)


@pytest.mark.parametrize(
    "template",
    [
        "Aarav{}",
        "Aarav - {}",
        "Aarav K - {}",
        "Aarav = {}",
        "Riya class 9 {}",
        "Riya class 9 - {}",
        "my no = {}",
        "Aarav (10th) - {} <3",
        "mere marks kam aaye {}",
        "*{}*",
        "call {} 5 baje",
        "{} - 6 pm ke baad",
        "bhej do {} ek baar",
        "x = 12. {}",
        "lcm samajh nahi aaya {} pe call karo",
        "prime factors {} pe bhej do",
        "send the marks to {}",
        "{0} / {0}",
        "{0}, {0} or {0}",
    ],
)
@pytest.mark.parametrize("number", ["9845012763", "98450 12763", "+91 98450 12763"])
def test_mask_replaces_phone_number_beside_other_numbers_and_symbols(template, number):
    assert mask_contact_details(template.format(number)) == template.format(MASK)


@pytest.mark.parametrize("template", ["mail me at {}", "See Q3. {}. In the evening", "{} in a bit"])
@pytest.mark.parametrize("address", ["riya.in@gmail.com", "riya at gmail dot com"])
def test_mask_preserves_words_beside_email_address(template, address):
    assert mask_contact_details(template.format(address)) == template.format(MASK)


@pytest.mark.parametrize("address", ["riya2010", "riya at example.org"])
def test_ambiguous_address_requires_mail_label(address):
    assert mask_contact_details(address) == address
    assert mask_contact_details(f"gmail id is {address}") == f"gmail id is {MASK}"


@pytest.mark.parametrize(
    "number", ["98 45 31 27 63", "9,8,4,5,0,1,2,7,6,3", "98450 / 12763", "2345 6781"]
)
def test_ambiguous_number_requires_contact_term(number):
    assert mask_contact_details(number) == number
    assert mask_contact_details(f"call me on {number}") == f"call me on {MASK}"


@pytest.mark.parametrize("label", ["MY  NUMBER", "my\u00a0number", "मेरा नम्\u200dबर", "\u095eोन"])
def test_contact_term_is_recognized_in_any_keyboard_form(label):
    assert mask_contact_details(f"{label} 2345 6781") == f"{label} {MASK}"


@pytest.mark.parametrize(
    "text",
    [
        "",
        "9876543210 / 2",
        "2 * 9876543210",
        "9876543210 + 8765432109",
        "9876543210 - 8765432109 = ?",
        "x + 9876543210",
        "y = 7123456789",
        "area = 7123456789",
        "the answer is 8589934592",
        "0.9876543210",
        "9.869604401",
        "sin 60 ≈ .8660254038",
        "8·4−2(15−9)/7·3−5·2",
        "9,84,50,12,763",
        "Rs. 7512345000",
        "7512345000 km",
        "it is about 7000000000",
        "299 792 458 m/s",
        "60 70 80 90 95",
        "65000-33000",
        "98765 - 43210",
        "salary was 60000 then 75000",
        "71234 82345 93456 64567",
        "Is 9845012763 divisible by 3?",
        "९८४५०१२७६३ को शब्दों में लिखो",
        "९८४५०१२७६३ को शब्\u200dदों में लिखो",
        "median of 7 3 9 1 4 4 8 2 6 5",
        "nine eight seven six five four three two one zero",
        "sixty seventy eighty ninety ninety five",
        "call me on 09-01-2027 10:30",
        "call at 10:30 - 11:30",
        "a mobile is 12000 - 1500",
        "cost of the phone = 15999 + 2880",
        "a phone costs 65999 and a laptop 82499",
        "please send the solution of 75250 - 12500",
        "75/100 * 25/100",
        "(6-2)(3-4)(5-1)(7-8)(2-2)",
        "5 pens @ Rs.12",
        "interest at the rate of 7.5. In 2 years",
        "look at the dot in the figure",
        "the book is available at ncert.nic.in",
        "I will look at gmail later",
    ],
)
def test_mask_preserves_text_without_contact(text):
    assert mask_contact_details(text) == text


@pytest.mark.parametrize("fragment", ["9", " ", ".", "a", "a@", "at ", "12 ", "chhe"])
def test_mask_finds_contact_after_repetitive_text(fragment):
    prefix = fragment * 500

    assert mask_contact_details(f"{prefix} call 9845012763") == f"{prefix} call {MASK}"


def test_mask_finds_labelled_number_at_the_start_of_a_long_list():
    suffix = " 1" * 20

    assert mask_contact_details(f"call 9 8 4 5 0 1 2 7 6 3{suffix}") == f"call {MASK}{suffix}"


@pytest.mark.parametrize(
    ("text", "expected"), [("Aarav 9845012763", True), ("Aarav 2010", False), (MASK, False)]
)
def test_has_contact_details_reports_whether_text_would_change(text, expected):
    assert has_contact_details(text) is expected
