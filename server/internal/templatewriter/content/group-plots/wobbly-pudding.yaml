ages: any
best_ages: { min: 2, max: 10 }
structure: passing along
tones: [funny, calm]
needs: [celebrate, together, switch]
topics: [pudding, dessert, party]
title: "The Great Wobbling Pudding"
refrain: Easy does it
feat: saved the Queen’s pudding
join_in: Everyone passes a pretend wobbly pudding to a neighbor with both hands, saying “Easy does it.”
departure:
  simple: |
    Then a voice called, “We need more hands!”
    Off they went to {land}.
  rich: |
    Right then, word came from {land} that more hands were needed.
    + The message was sticky, and it smelled a lot like vanilla.
    {hero} had hands, so they went to see what it was all about.
pages:
  - length: short
    scene: { place: 1, pose: stand, mood: surprised, companion: worried, prop: cake }
    simple: |
      {companion} the {companion.kind} had a huge pudding.
      + It shook if you so much as looked at it.
      [short] “Let’s take it to the Queen,” said {team}.
      [else] {team} read the tag: “For the Queen.”
      [interest] {team} added a flag about {interest}.
      [else] {team} put a cherry on top.
    rich: |
      At {place1} stood {companion} the {companion.kind}, and a pudding as tall as a door.
      “I made it for the Queen,” {companion.they} whispered, “but I can’t get it there.”
      + Even the whisper set it wobbling for a full minute.
      {team} checked the tag, which said to bring it to {place3}.
      [interest] {team} topped it with a cherry and a flag all about {interest}.
      [else] {team} reached up and set one red cherry on the top.
      + The pudding leaned left, leaned right, and thought about lying down.
  - length: medium
    scene: { place: 1, pose: walk, mood: surprised, companion: worried, prop: cake }
    simple: |
      {team} slid it onto a cart.
      The cart hit one small {thing}.
      + Boing, went the pudding, way up high!
      {team} caught it on its plate.
    rich: |
      {team} slid the plate onto a cart and gave it a gentle push.
      All went well for three feet, until a wheel met {a thing}.
      + It was not a large one, but it had picked its spot with care.
      The pudding shot up, turned over twice, and blocked out the light.
      {team} held out the plate, and down it came with a slap.
      + {companion} asked to be told when it was safe to look.
  - length: long
    scene: { place: 1, pose: hold, mood: worried, companion: worried, prop: rope }
    simple: |
      {team} tied it down with {a rope}.
      The pudding bulged out on each side.
      + Now it looked like a big bow tie.
      {team} patted it back into shape.
    rich: |
      “What it needs is a seat belt,” said {team}, fetching {a rope}.
      But the more they squeezed the middle, the more it bulged at the ends.
      + For a moment, it looked just like {companion}’s uncle.
      They let go, and the pudding gave a long, rude blurp.
      {team} patted it back into shape with two spoons.
      + If you did not know where to look, you could hardly see the dent.
  - length: short
    scene: { place: 2, pose: hold, mood: worried, companion: worried, prop: cake }
    simple: |
      [funny] {team} carried it, wibble, blurp!
      [else] {team} carried it, wibble, wobble!
      With each step, it slipped and slid.
      + Over it leaned, more and more.
      {team} caught it just in time.
    rich: |
      Time was short, so {team} picked it up and set off.
      [funny] It went wibble at one step, wobble at the next, and then blurp.
      [else] It went wibble at one step, and it went wobble at the next.
      + The wobbles added up, until the top was going a different way from the bottom.
      Over the edge it slid, and {team} caught it just in time.
      It was clear that this pudding could not stand a bumpy ride.
      + It sat there and shivered, with the cherry over one ear.
  - length: long
    scene: { place: 2, pose: sit, mood: sad, companion: worried, prop: cake }
    simple: |
      “I should have made toast,” said {companion}.
      + “Toast stays where you put it.”
      “But this is the best,” said {team}.
      Far off, the Queen’s bell rang.
    rich: |
      “I should have made crackers,” groaned {companion}, “since crackers keep still.”
      + {companion.they} had stirred that thing for nine days, and had sung to it at night.
      “No one ever cheered for a cracker,” said {team}.
      Far off, a bell rang to say that the Queen had sat down.
      {team} measured the way, and it was still a hundred steps.
      + The pudding did not look as if it had even one step left in it.
  - length: medium
    scene: { place: 2, pose: think, mood: surprised, companion: happy }
    simple: |
      {companion} was sad and needed a hankie.
      {team} passed one down the line.
      + It went from hand to hand to hand.
      It got there, and no one took a step!
    rich: |
      {companion} began to sniff, and the only hankie was at the far end.
      {team} handed it to a neighbor, who handed it on.
      + It sailed along the whole group as smoothly as a leaf on a pond.
      {companion} blew, with a loud {sound}, but {team} sat staring.
      That hankie had come a long way, and no one had gone anywhere.
      + Slowly, every head turned to look at the pudding.
  - length: short
    scene: { place: 3, pose: hold, mood: determined, companion: happy, prop: cake }
    simple: |
      “Stand still, and pass it along,” said {team}.
      “{refrain},” said {team}, handing it on.
      + The line went on and on, like a long snake.
      “{refrain},” they said, right up to the Queen.
    rich: |
      “What if we keep still, and just the pudding goes?” said {team}.
      They made a line, and those at the back kept joining the front.
      + From hand to hand it floated, without so much as a quiver.
      “{refrain},” said {team}, taking it and handing it on.
      “{refrain},” they all said, until it came to rest by the throne.
      + Not one drop was missing, and the cherry was still on top.
  - length: long
    scene: { place: 3, pose: think, mood: surprised, companion: worried, prop: cake }
    simple: |
      But where was the Queen?
      {team} looked up for someone big.
      + A wee voice said, “Down here.”
      {team} found her, as small as a pea!
    rich: |
      Trumpets blew, but the great gold throne seemed to be empty.
      {team} looked behind it, for someone who could eat that much.
      + “She must be huge,” they whispered, “so how has she hidden?”
      “Down here, and mind your elbows,” said a voice like a tiny bell.
      {team} bowed to a speck on the cushion, which had a crown on.
      + {companion} had only ever seen her on stamps, and had not known they were life size.
  - length: long
    scene: { place: 3, pose: cheer, mood: happy, companion: happy, prop: cake }
    simple: |
      {team} gave her a lift to the top.
      {team} held out a spoon.
      + “Oh, I won’t need that,” she said.
      The Queen took off her shoes.
    rich: |
      “Lift me up, please,” said the Queen, and {team} made a ladder of hands.
      She walked all around the top and poked it with her toe.
      + “Is it good and wobbly?” she asked, and they told her that it was.
      {team} offered her a spoon, but she waved it away.
      Then, in front of the whole court, she took off all of her shoes.
      + This took some time, as she had six of them.
  - length: medium
    scene: { place: 3, pose: cheer, mood: happy, companion: happy, prop: cake }
    simple: |
      “Just what I asked for,” said the Queen.
      “Don’t you want a bite?” asked {team}.
      + She gave them a very odd look.
      “Why would I bite it?” she said.
    rich: |
      “It is just what I asked for,” said the Queen, with a happy sigh.
      “Would you like a bowl to go with it?” asked {team}.
      + “Or we could find some cream,” added {team}.
      The Queen gave them the oddest look that she had.
      “What strange ideas you have,” she said, “for I could not eat my own furniture.”
      + {companion} opened {companion.their} mouth, thought for a bit, and shut it again.
return:
  simple: |
    [short] The Queen jumped on it, and boing, they all bounced back!
    [else] “My new bed!” squealed the tiny Queen, bouncing them back.
  rich: |
    “My new bed!” cried the Queen, who was a flea, and she bounced for joy.
    + She said that it beat her old mattress by a mile.
    Then she let {hero} have one bounce, which sent them all the way back.
