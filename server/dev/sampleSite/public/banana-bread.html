<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Brown butter banana bread</title>
    <meta
      name="description"
      content="A moist banana bread with brown butter and toasted walnuts. It takes one bowl, three very ripe bananas and about an hour in the oven."
    />
    <meta property="og:type" content="article" />
    <meta property="og:title" content="Brown butter banana bread" />
    <meta
      property="og:description"
      content="A moist banana bread with brown butter and toasted walnuts. It takes one bowl, three very ripe bananas and about an hour in the oven."
    />
    <meta property="og:image" content="/covers/banana-bread.jpg" />
    <script type="application/ld+json">
      {
        "@context": "https://schema.org",
        "@type": "Recipe",
        "name": "Brown butter banana bread",
        "recipeYield": "10 slices",
        "prepTime": "PT20M",
        "cookTime": "PT1H",
        "recipeIngredient": [
          "3 very ripe bananas",
          "115 g unsalted butter",
          "150 g light brown sugar",
          "2 large eggs",
          "80 g plain yogurt",
          "1 teaspoon vanilla extract",
          "240 g plain flour",
          "1 teaspoon baking soda",
          "½ teaspoon fine salt",
          "75 g walnuts, toasted and chopped"
        ],
        "recipeInstructions": [
          {
            "@type": "HowToStep",
            "text": "Heat the oven to 175°C (350°F). Butter a 23 × 13 cm loaf tin and line it with baking paper."
          },
          {
            "@type": "HowToStep",
            "text": "Melt the butter over medium heat until it foams and smells nutty, about 5 minutes. Let it cool for 10 minutes."
          },
          {
            "@type": "HowToStep",
            "text": "Mash the bananas, then whisk in the brown butter, sugar, eggs, yogurt and vanilla."
          },
          {
            "@type": "HowToStep",
            "text": "Fold in the flour, baking soda and salt until no dry streaks remain. Stir in the walnuts."
          },
          {
            "@type": "HowToStep",
            "text": "Scrape the batter into the tin and bake for 55 to 60 minutes, until a skewer comes out clean."
          },
          {
            "@type": "HowToStep",
            "text": "Cool in the tin for 15 minutes, then on a rack before slicing."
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
        <h1>Brown butter banana bread</h1>
        <img
          src="/covers/banana-bread.jpg"
          alt="A sliced loaf of banana bread on a board, with bananas"
        />
        <p>
          Browning the butter adds five minutes to this banana bread and gives the whole loaf a
          taste of toffee. Yogurt keeps the crumb tender for days, and there is no need for a mixer.
        </p>
        <p>
          Wait until the bananas are more black than yellow. If yours are still firm, roast them in
          their skins at 150°C for 20 minutes and let them cool.
        </p>
        <h2>Ingredients</h2>
        <ul>
          <li>3 very ripe bananas</li>
          <li>115 g unsalted butter</li>
          <li>150 g light brown sugar</li>
          <li>2 large eggs</li>
          <li>80 g plain yogurt</li>
          <li>1 teaspoon vanilla extract</li>
          <li>240 g plain flour</li>
          <li>1 teaspoon baking soda</li>
          <li>½ teaspoon fine salt</li>
          <li>75 g walnuts, toasted and chopped</li>
        </ul>
        <h2>Method</h2>
        <ol>
          <li>
            Heat the oven to 175°C (350°F). Butter a 23 × 13 cm loaf tin and line it with baking
            paper.
          </li>
          <li>
            Melt the butter over medium heat until it foams and smells nutty, about 5 minutes. Let
            it cool for 10 minutes.
          </li>
          <li>
            Mash the bananas, then whisk in the brown butter, sugar, eggs, yogurt and vanilla.
          </li>
          <li>
            Fold in the flour, baking soda and salt until no dry streaks remain. Stir in the
            walnuts.
          </li>
          <li>
            Scrape the batter into the tin and bake for 55 to 60 minutes, until a skewer comes out
            clean.
          </li>
          <li>Cool in the tin for 15 minutes, then on a rack before slicing.</li>
        </ol>
        <h2>Storing and swaps</h2>
        <p>
          Wrapped well, the loaf keeps for four days at room temperature, and slices freeze for
          three months. Dark chocolate can replace the walnuts, and sour cream can replace the
          yogurt. If the top darkens before the middle is set, cover it loosely with foil.
        </p>
      </article>
    </main>
  </body>
</html>
