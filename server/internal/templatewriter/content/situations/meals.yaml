label: Mealtime
need: courage
keywords: [
  mealtime, meal time, meal, lunch, lunchtime, lunch time, snack, snack time, snacktime, dinner,
  dinnertime, supper, breakfast, eat, eating, won't eat, picky, picky eating, picky eater,
  fussy eater, food, new food, try new foods, trying new foods, vegetables, veggies, broccoli, peas,
  carrots, fruit, healthy eating, taste, one bite, plate, sit at the table, stay at the table,
  table manners, hungry, cafeteria, lunchbox, high chair, brunch, teatime, tea time, at the table,
  spits out, refuses to eat, clean plate, finish her plate, finish his plate, dessert, sweets,
  candy, junk food, sippy cup, fork, spoon, appetite, restaurant, nuggets, anything green,
  won't try foods, won't taste,
  ]
hints: [
  yucky, gross, cook, table, bite, chew, drink, milk, sandwich, pasta, green beans, spinach, salad,
  soup, sugar, treat, feed, texture, nutrition, healthy, cereal, crackers, mac and cheese, crust,
  ]

openings:
  - ages: any
    scene: { room: kitchen, pose: sit, mood: worried }
    simple: |
      {hero} {was} not sure about the new food.
      + It was green, and it had bumps.
    rich: |
      It was time to eat, and there was a stranger on the plate.
      It was green and bumpy, and {hero} had not invited it.
      + Worse still, it was very nearly touching the other food.
      {they} looked at it, and it sat there, and neither side made a move.
  - ages: any
    scene: { room: kitchen, pose: think, mood: frustrated }
    simple: |
      {hero} did not want to come and eat.
      + Sitting still was such a bore.
    rich: |
      “Come and eat,” called a grown-up, just when things were getting good.
      {hero} came to the table, but {they} did not much want to stay.
      + Meals took so long, and so much of them was just sitting.
      {they} gazed into a spoon, where the whole room hung upside down.
  - ages: any
    scene: { room: kitchen, pose: sit, mood: worried, prop: apple }
    simple: |
      {hero} sniffed the food and said, “No, thanks.”
      + It did not smell like the same old thing.
    rich: |
      {hero} liked food that looked and tasted the same way every time.
      Today a new smell was coming from the big dish on the table.
      + It was not a bad smell, exactly, but it was hard to trust.
      {they} sat back and watched the steam curl up toward the ceiling.
  - ages: young
    scene: { room: kitchen, pose: sit, mood: calm }
    simple: |
      {hero} pushed the food around, but ate none.
      + {they} made a hill with a road around it.
    rich: |
      {hero} had moved the food all around the plate without eating any.
      By now it had a hill, two roads, and a small pond.
      + The first bite was always the hardest one to get to.
      {they} laid the fork down, and the table went quiet.
  - ages: older
    scene: { room: kitchen, pose: sit, mood: worried }
    simple: |
      {hero} wished that food was not so hard.
      + Other kids just picked it up and ate.
    rich: |
      Some people could just eat whatever turned up, and {hero} envied them.
      {they} needed to know first if it was slimy, gritty, or hiding onions.
      + It was not being difficult, though it was certainly difficult.
      {they} lifted one edge of the meal with a fork and looked underneath.

echoes:
  - ages: any
    simple: |
      {hero} liked this less than new food.
    rich: |
      {hero} eyed the problem like a strange new food at the edge of a plate.
  - ages: any
    simple: |
      All this work made {hero}’s {tummy/tummies} rumble.
    rich: |
      {hero} heard a stomach rumble and remembered the meal on the table.
  - ages: any
    simple: |
      One small bite would be easy next to this.
    rich: |
      After this, {hero} thought, one small bite would be no trouble at all.
  - ages: any
    simple: |
      Even peas were not this tricky.
    rich: |
      {hero} had been pushing this problem around like the last pea on a plate.

endings:
  - ages: any
    scene: { room: kitchen, pose: sit, mood: happy }
    simple: |
      {hero} had {feat}, so why not try a bite?
      + First came a sniff, and then a lick.
      Munch, it was not bad at all!
    rich: |
      The food was still warm when {hero} pulled up to the table.
      {they} had {feat}, so {they} could risk a careful sniff.
      + Nobody said {they} had to like it, which helped quite a lot.
      Then {they} took one small bite and chewed it like a judge.
  - ages: any
    scene: { room: kitchen, pose: sit, mood: happy, prop: apple }
    simple: |
      Helping {companion} had made {hero} hungry and brave.
      + The table was a good place to be.
      {they} sat right down and ate.
    rich: |
      Adventures, it turned out, made {hero} very hungry indeed.
      {they} started with something {they} knew and worked up to the rest.
      + The plate seemed to be getting emptier all by itself.
      Between bites, {they} told the whole table about {companion}.
  - ages: any
    scene: { room: kitchen, pose: hold, mood: calm }
    simple: |
      “This bite is for {companion},” said {hero}.
      + Up came the spoon, with just a bit on top.
      Munch, {they} ate one bite, and then some more.
    rich: |
      {hero} scooped up the smallest bit that could still be called a bite.
      “This one is for {companion},” {they} told the spoon, and in it went.
      + It was a little odd at first, and then it was a little sweet.
      {they} thought it over, and then {they} scooped up a bigger one.
  - ages: any
    scene: { room: kitchen, pose: sit, mood: happy }
    simple: |
      {hero} made the food look like {land}.
      + It had hills, and a road, and a lake.
      Then {they} ate it, one hill at a time.
    rich: |
      Cups were clinking as {hero} came back to the table.
      The big dish was no stranger than {land}, so {they} took some.
      + It tasted better somehow when {they} got to choose how much.
      Then {they} settled in to eat, and the talk went around too.
