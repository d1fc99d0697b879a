"""The words from which fictional restaurant names are composed."""

# For each built-in category key: subjects, and the name templates that take a subject.
NAME_PARTS: dict[str, tuple[list[str], list[str]]] = {
    "pizza": (
        ["Basilico", "Vesuvio", "Farina", "Luna Rossa", "Fiamma", "Cornicione", "Ottavo", "Piccolo Sole"],
        ["Pizzeria {}", "{} Pizza", "Forno {}", "{} Slice Bar"],
    ),
    "italian": (
        ["Limone", "Rosmarino", "Il Fico", "Girasole", "La Vigna", "Tre Olive", "Nocciola", "Lanterna"],
        ["Trattoria {}", "Osteria {}", "{} Pasta Bar", "Cucina {}"],
    ),
    "chinese": (
        [
            "Jade Bridge",
            "Red Lantern",
            "Plum Blossom",
            "Lucky Crane",
            "Moon Gate",
            "Pearl River",
            "Five Spice",
            "Lotus",
        ],
        ["{}", "{} Dumplings", "{} Noodle House", "{} Garden"],
    ),
    "indian": (
        ["Saffron", "Cardamom", "Marigold", "Monsoon", "Tamarind Leaf", "Peacock", "Copper Tiffin", "Indigo"],
        ["{} House", "{} Tandoor", "The {} Room", "{} Dosa Bar"],
    ),
    "japanese": (
        ["Kitsune", "Momiji", "Tanuki", "Hotaru", "Yuzu", "Komorebi", "Tsubame", "Kaminari"],
        ["{} Ramen", "Izakaya {}", "{} Udon", "{} Robata"],
    ),
    "sushi": (
        ["Nami", "Shiokaze", "Koi Pond", "Mikazuki", "Shiso", "Kamome", "Aozora", "Minato"],
        ["Sushi {}", "{} Hand Rolls", "{} Omakase", "{} Sushi Bar"],
    ),
    "thai": (
        ["Lemongrass", "Sweet Basil", "Galangal", "Green Mango", "Lime Leaf", "Jasmine", "Bird's Eye", "Orchid"],
        ["{} Thai", "{} Canteen", "Baan {}", "Little {}"],
    ),
    "burger": (
        ["Double Stack", "Pickle Jar", "Flat Top", "Big Sesame", "Hot Griddle", "Two Hands", "Brioche", "Juniper"],
        ["{} Burgers", "{} Burger Bar", "{} & Fries", "{} Patty Club"],
    ),
    "mexican": (
        ["El Nopal", "La Milpa", "Colibrí", "Tres Chiles", "Maíz Azul", "El Comal", "La Piñata", "Agave"],
        ["Taquería {}", "Cantina {}", "{} Tacos", "Cocina {}"],
    ),
    "american": (
        ["Blue Plate", "Silver Dollar", "Maple", "Night Owl", "Boxcar", "Cherry Pie", "Prairie", "Jukebox"],
        ["{} Diner", "The {} Counter", "{} Supper Club", "{} Tavern"],
    ),
    "seafood": (
        ["Low Tide", "Salt Marsh", "Anchor", "Sea Fennel", "Lighthouse", "Driftwood", "Cockleshell", "Harbour"],
        ["{} Oyster Bar", "{} Fish House", "The {}", "{} Crab Shack"],
    ),
    "middle_eastern": (
        ["Sumac", "Cedar", "Pomegranate", "Rosewater", "Pistachio", "Za'atar", "Date Palm", "Barberry"],
        ["{} Mezze", "{} Falafel", "The {} Table", "{} & Mint"],
    ),
    "korean": (
        ["Onggi", "Namsan", "Dolsot", "Perilla", "Hanok", "Bori", "Dalbit", "Maru"],
        ["{} Korean BBQ", "{} Pocha", "{} Bibimbap", "{} Kitchen"],
    ),
    "vietnamese": (
        ["Star Anise", "Hoa Sen", "Mekong", "Old Quarter", "Rice Paper", "Cyclo", "Bamboo", "Ha Long"],
        ["Phở {}", "{} Bánh Mì", "{} Noodle Bar", "Café {}"],
    ),
    "chicken": (
        ["Red Rooster", "Buttermilk", "Hot Honey", "Weathervane", "Wishbone", "Early Bird", "Bantam", "Cayenne"],
        ["{} Chicken", "{} Wings", "{} Rotisserie", "The {} Coop"],
    ),
    "french": (
        ["Lavande", "Mirabelle", "Le Tilleul", "Coquelicot", "L'Hirondelle", "Estragon", "La Cloche", "Noisette"],
        ["Bistro {}", "Brasserie {}", "Maison {}", "Crêperie {}"],
    ),
    "mediterranean": (
        ["Olive Grove", "Aegean", "Wild Thyme", "Meltemi", "Fig Tree", "Blue Shutter", "Kalamata", "Oregano"],
        ["{} Taverna", "{} Souvlaki", "The {} Terrace", "{} Meze Bar"],
    ),
    "turkish": (
        ["Bosphorus", "Lale", "Anatolia", "Nazar", "Galata", "Zeytin", "Kervan", "Marmara"],
        ["{} Ocakbasi", "{} Mangal", "{} Pide House", "{} Lokanta"],
    ),
    "steak_house": (
        ["Hickory", "Ember", "Iron Gate", "Longhorn Yard", "Oak & Ash", "Charcoal", "Mesquite", "Anvil"],
        ["{} Steakhouse", "{} Smokehouse", "{} Chop House", "{} Barbecue"],
    ),
    "latin_american": (
        ["Los Andes", "Ají", "La Pampa", "Tucán", "Maracuyá", "El Cóndor", "Guayaba", "Altiplano"],
        ["Cevichería {}", "{} Arepas", "Parrilla {}", "{} Empanadas"],
    ),
}

STREET_SUBJECTS = ["Mill", "Orchard", "Lantern", "Chandler", "Willow", "Foundry", "Linden", "Wharf", "Clover", "Bell"]
STREET_TYPES = ["Street", "Lane", "Road", "Row", "Square", "Yard"]
