<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>One-pan shakshuka with feta</title>
    <meta
      name="description"
      content="Eggs poached in a smoky tomato and pepper sauce, finished with feta. A 30-minute vegetarian dinner from the store cupboard."
    />
    <meta property="og:type" content="article" />
    <meta property="og:title" content="One-pan shakshuka with feta" />
    <meta
      property="og:description"
      content="Eggs poached in a smoky tomato and pepper sauce, finished with feta. A 30-minute vegetarian dinner from the store cupboard."
    />
    <meta property="og:image" content="/covers/shakshuka.jpg" />
    <script type="application/ld+json">
      {
        "@context": "https://schema.org",
        "@type": "Recipe",
        "name": "One-pan shakshuka with feta",
        "recipeYield": "2 servings",
        "totalTime": "PT30M",
        "recipeIngredient": [
          "3 tablespoons olive oil",
          "1 onion, sliced",
          "1 red pepper, sliced",
          "3 garlic cloves, chopped",
          "2 teaspoons smoked paprika",
          "1 teaspoon ground cumin",
          "800 g tinned whole tomatoes",
          "4 eggs",
          "80 g feta",
          "A handful of parsley"
        ],
        "recipeInstructions": [
          {
            "@type": "HowToStep",
            "text": "Soften the onion and pepper in the oil over medium heat for 10 minutes."
          },
          {
            "@type": "HowToStep",
            "text": "Add the garlic, paprika and cumin, and stir for 1 minute."
          },
          {
            "@type": "HowToStep",
            "text": "Crush in the tomatoes, season with salt and simmer for 12 minutes, until a spoon leaves a trail."
          },
          {
            "@type": "HowToStep",
            "text": "Make four hollows and crack an egg into each. Cover and cook on low heat for 6 minutes."
          },
          {
            "@type": "HowToStep",
            "text": "Scatter with feta and parsley, and serve from the pan with warm bread."
          }
        ]
      }
    </script>
    <link rel="stylesheet" href="/style.css" />
  </head>
  <body>
    <nav><a href="/">All samples</a></nav>
    <main>
      <article>
        <h1>One-pan shakshuka with feta</h1>
        <img src="/covers/shakshuka.jpg" alt="A skillet of eggs in tomato sauce" />
        <p>
          Shakshuka is the dinner to cook when the fridge holds little more than eggs. The secret is
          to reduce the sauce properly before the eggs go in, so that they sit on top and the yolks
          stay runny.
        </p>
        <h2>Ingredients</h2>
        <ul>
          <li>3 tablespoons olive oil</li>
          <li>1 onion, sliced</li>
          <li>1 red pepper, sliced</li>
          <li>3 garlic cloves, chopped</li>
          <li>2 teaspoons smoked paprika</li>
          <li>1 teaspoon ground cumin</li>
          <li>800 g tinned whole tomatoes</li>
          <li>4 eggs</li>
          <li>80 g feta</li>
          <li>A handful of parsley</li>
        </ul>
        <h2>Method</h2>
        <ol>
          <li>Soften the onion and pepper in the oil over medium heat for 10 minutes.</li>
          <li>Add the garlic, paprika and cumin, and stir for 1 minute.</li>
          <li>
            Crush in the tomatoes, season with salt and simmer for 12 minutes, until a spoon leaves
            a trail.
          </li>
          <li>
            Make four hollows and crack an egg into each. Cover and cook on low heat for 6 minutes.
          </li>
          <li>Scatter with feta and parsley, and serve from the pan with warm bread.</li>
        </ol>
        <h2>Notes</h2>
        <p>
          Take the pan off the heat while the whites still wobble, because they keep cooking at the
          table. The sauce can be made three days ahead. Add a spoonful of harissa for heat, or a
          tin of chickpeas to feed one more person.
        </p>
      </article>
    </main>
  </body>
</html>
