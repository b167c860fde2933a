young:
  titles: ["{hero} and the Sparkle Boots", "Come With Me, Arlo", "{hero} Doesn’t Laugh"]
  slots: { adult: Mrs. Dhillon, feeling: fear, trouble: the teasing, thought: They will pick on me next, step: get help for Arlo }
  recap:
    premise: "{hero} kept seeing two big kids pick on Arlo."
    outcome: "{hero} told what was happening to Arlo, and {adult} made it stop."
    role: "{their} teacher"
    slots: { step: tell about the teasing }
  problem:
    scene: { room: playground, pose: stand, mood: worried }
    simple: |
      Two big kids made fun of Arlo’s boots.
      They would not let him off the slide.
      {hero} saw, but the teacher, {adult}, did not.
      + Arlo’s lip was shaking.
    rich: |
      Arlo had new boots with sparkles, and he had shown them to everyone.
      At recess, two big kids stood at the foot of the slide and would not let him off.
      “Baby boots, baby boots,” they sang.
      + They had done the same thing yesterday, about his lunch box.
      {hero} was next to the slide and saw it all.
      The teacher, {adult}, was tying a shoe with her back turned.
  setback:
    scene: { room: playground, pose: stand, mood: sad }
    simple: |
      {hero} kept still, and it got louder.
      At last the big kids ran off.
      “See you next recess!” they yelled.
      + Arlo tried to hide his boots.
    rich: |
      {hero} kept very still and hoped that it would stop by itself.
      But some other children came to watch, and the song got louder.
      {hero} tried to say “quit it,” and only a squeak came out.
      + The big kids did not even hear.
      At last the big kids ran off, calling, “See you next recess!”
      Arlo slid down, hid his boots with his hands and looked right at {hero}.
  low_point:
    scene: { room: playground, pose: think, mood: worried }
    simple: |
      {hero} felt stuck, like a stick in ice.
      “{thought},” {they} thought.
      + The big kids were so big.
    rich: |
      {hero} felt frozen, like a stick in a puddle in winter.
      {their} heart was going as fast as a hamster’s.
      “{thought},” {they} thought.
      + There was a duck on {their} own hat, and the big kids might notice it next.
      The song had not been about {them}, but it still made {their} tummy hurt.
      + Those kids were so big that they had homework.
  attempt:
    scene: { room: playground, pose: wave, mood: determined }
    simple: |
      {hero} did not have to face the big kids.
      “They keep picking on Arlo!” {they} told {adult}.
      Then {they} held out a hand to Arlo.
      + Help came right away.
    rich: |
      Then {hero} saw that {they} did not have to talk to the big kids at all.
      There were two much better people to talk to.
      First {they} told {adult}, “Arlo needs help, and it keeps happening!”
      Then {they} turned to Arlo and said, “Come and play with me.”
      + {their} voice shook, but it went where {they} sent it.
      {adult} went straight to Arlo and knelt down.
  resolution:
    scene: { room: playground, pose: cheer, mood: happy }
    simple: |
      {adult} stopped the teasing and kept watch.
      “I like your boots,” said {hero}.
      + It was quiet for a while.
      Arlo stuck one out, and it sparkled.
    rich: |
      “That is not okay, and I will take it from here,” said {adult}.
      She spoke to the big kids and their teacher, and she stood by the slide all week.
      Arlo did not feel like playing yet, so {hero} sat with him on the step.
      + Both of them were still a bit shaky.
      “I like your boots,” said {hero}.
      Arlo stuck one out into the sun, and little lights went all over the wall.
older:
  titles: ["{hero} and the Back of the Room", "Not Laughing", "{hero} Changes Seats"]
  slots: { adult: Mr. Kessler, feeling: fear, trouble: the mocking, thought: If I speak up I’m next, step: back Emil up }
  recap:
    premise: "Each day, {hero} heard Trent mock Emil’s stutter, too low for adults to hear."
    outcome: "{hero} and Emil reported it together, and {adult} took it from there."
    role: "{their} teacher"
    slots: { step: report it and be a friend }
  problem:
    scene: { room: classroom, pose: sit, mood: worried }
    simple: |
      Emil had a stutter, and Trent mocked it each day.
      He did it too low for {adult} to hear.
      But {hero} heard.
      + So did Emil.
    rich: |
      Emil had a stutter, and each time he spoke in class, Trent did an echo.
      It was pitched to reach the back two rows, but not {adult}.
      {hero} sat in the back two rows.
      Trent was sort of a friend, and life was easier when he liked you.
      + In September, Emil had put his hand up all the time, mostly about squid.
      These days he said “I don’t know” to things that he knew.
  setback:
    scene: { room: classroom, pose: sit, mood: sad }
    simple: |
      Trent did it again and looked at {hero}.
      {they} gave a weak half smile.
      Emil turned and saw it.
      + Now it looked like two against one.
    rich: |
      {hero}’s plan had been to stay out of it and look at {their} desk.
      But today Trent did the echo and then turned to {hero} for a review.
      {they} felt {their} mouth make a small, weak smile.
      + It was only the kind you give to get someone to look away.
      That was the moment when Emil glanced back.
      From where Emil sat, there was no such thing as staying out of it.
  low_point:
    scene: { room: classroom, pose: think, mood: worried }
    simple: |
      {hero} felt sick, and {their} palms were damp.
      “{thought},” {they} thought.
      + It might even be true.
    rich: |
      {hero}’s palms were damp, and the smile felt stuck to {them} like gum.
      In movies, this was where someone stood up and gave a speech.
      “{thought},” {they} thought.
      + It was not a silly fear, since Trent was good at finding people’s soft spots.
      Across the aisle, a girl named Paz was staring hard at her desk too.
      + {hero} wondered how many of them were hating this in private.
  attempt:
    scene: { room: classroom, pose: stand, mood: determined }
    simple: |
      {hero} moved to the seat by Emil.
      “It’s not funny, and I want to help.”
      After class, they both told {adult} all of it.
      + {hero} had dates and words.
    rich: |
      {hero} had no speech, but {they} did have a choice of seats.
      When it was time for pairs, {they} took the empty one next to Emil.
      “It’s not funny, and I’m sorry I smiled,” {they} said.
      “I want to give {adult} the whole story, with you or on my own.”
      + Emil took his time, and {hero} let him finish.
      “With,” said Emil, and they both stayed after class.
  resolution:
    scene: { room: classroom, pose: sit, mood: calm }
    simple: |
      {adult} dealt with Trent and kept checking in.
      Trent was cold to {hero} for a while.
      + But two more kids spoke up.
      One day, Emil’s hand went up again.
    rich: |
      “I missed it, and it’s my job now,” said {adult}.
      He met with Trent and the dean, and began to teach from the back of the room.
      Trent froze {hero} out for a while, and that was not fun.
      + But {adult} checked on them both, and two more kids came to say what they had heard.
      In May, someone called an octopus a squid, and Emil’s hand went up.
      It took him a full minute to set them straight, and the room waited.
report:
  summaries:
    - "We read a story in which {hero} saw a classmate being picked on and was scared to act. {hero} stood by the classmate and told a teacher, who put a stop to it."
    - "In today’s story, {hero} helped someone without confronting anybody. Being kind to the child who was targeted and getting an adult were enough."
  questions:
    - "Why was it hard for {hero} to do something at first in the story?"
    - "What are some ways to help that do not mean facing the person who is being mean?"
    - "If it were happening to you, what would you want the kids nearby to do?"
    - "Which adult would you tell if you saw someone being treated badly?"
  tips:
    - "Go over safe choices with {hero}: do not laugh along, sit with the person, invite them away, tell an adult. Checking on someone afterward counts too."
    - "If your child tells you about something they saw, thank them and pass it on to the school. Freezing is common and needs no scolding."
