import { createWordSet } from '~/modules/translator/word-set';

/** Common given names of both languages that are not also ordinary words. */
export const GIVEN_NAMES = createWordSet(`
    Adam Ahmed Alan Albert Alex Alexander Ali Alice Amanda Amy Andrew Angela Anja Ann Anna Anne Anneke Annemarie Anouk Anthony Arjan
    Barbara Bart Benjamin Bert Betty Bram Brian Carla Carlos Caroline Catherine Charles Charlie Charlotte Chloe Chris Christopher Claire
    Daan Daniel Daniël Dave David Deborah Dennis Dirk Donna Edward Edwin Eline Elizabeth Ella Ellen Emily Emma Eric Erik Esther Eva
    Fatima Femke Finn Fleur Fred Gary Geert George Gerard Gerrit Gijs Hannah Hanneke Hans Harry Helen Hendrik Henk Henry Ian Ilse Inge
    Ingrid Isabel Jaap Jacob James Jan Jane Janet Janneke Jason Jasper Jeff Jennifer Jeroen Jesse Jessica Joe Johan Johanna Johannes John
    Jolanda Jonathan Joost Joris Joseph Julia Julie Karel Karen Karin Kate Kees Kevin Kim Koen Lars Laura Liam Liesbeth Linda Lisa Lotte
    Lucas Lucy Luke Luuk Maaike Maarten Marcel Marco Margaret Maria Marieke Marjan Martijn Martin Mary Matt Matthew Megan Melissa Michael
    Michelle Michiel Mike Mila Mohamed Mohammed Monique Nancy Nicole Niels Noah Oliver Olivia Patricia Patrick Paul Peter Petra Piet Pieter
    Rachel Rebecca Remco René Richard Rick Robert Ronald Ruben Ruud Ryan Sam Samuel Sander Sandra Sanne Sara Sarah Saskia Scott Sem Sharon
    Simon Sophie Stefan Stephanie Stephen Steve Steven Stijn Susan Sven Tess Theo Thijs Thomas Tim Tom Vincent Wendy Willem William Wim
    Wouter Yvonne André Chloë Joël Michaël Renée Zoë`);

/** Given names that are also ordinary words, so that they count as names only where the capital has no other reason. */
export const AMBIGUOUS_GIVEN_NAMES = createWordSet(`
    Amber Bas Ben Bill Bob Carol Daisy Dawn Dick Els Floor Frank Grace Guy Heather Holly Iris Ivy Jack Joke Joy Lieke Lily Luc Mark Max
    Mees Merel Nick Pat Penny Pim Rob Robin Roos Rose Ruby Sterre Sue Ton Will Wil`);
